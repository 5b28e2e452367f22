<resources>
    <color name="accent">#A78BFA</color>
    <color name="page_background">#0E0B15</color>
</resources>
