<resources>
    <string name="app_name">売り稽古</string>
</resources>
