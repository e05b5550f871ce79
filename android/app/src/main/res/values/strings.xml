<resources>
  <string name="app_name">Arnica</string>
</resources>