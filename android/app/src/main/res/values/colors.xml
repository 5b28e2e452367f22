<resources>
    <color name="accent">#6D29D9</color>
    <color name="icon_background">#6D29D9</color>
    <color name="page_background">#F9F7FC</color>
</resources>
