<resources>
    <string name="app_name">Shared Kitchen</string>
</resources>
