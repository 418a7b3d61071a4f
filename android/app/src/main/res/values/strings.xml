<resources>
    <string name="app_name">Lapcrown</string>
</resources>
