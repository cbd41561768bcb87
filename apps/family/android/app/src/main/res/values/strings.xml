<resources>
  <string name="app_name" translatable="false">Kinbell Family</string>
</resources>
