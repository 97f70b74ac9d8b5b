<resources>
    <string name="app_name">Coatbook</string>
</resources>
