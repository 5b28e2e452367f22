<resources>
    <string name="app_name">Urigeiko</string>
</resources>
