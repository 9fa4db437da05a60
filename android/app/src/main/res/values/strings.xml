<resources>
    <string name="app_name">Domivo</string>
</resources>
