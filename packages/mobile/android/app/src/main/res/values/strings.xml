<resources>
    <string name="app_name">Largo</string>
</resources>
