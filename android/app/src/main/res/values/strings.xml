<resources>
    <string name="app_name">Shoplark</string>
</resources>
