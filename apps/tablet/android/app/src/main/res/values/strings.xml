<resources>
  <string name="app_name" translatable="false">Kinbell</string>
  <string name="alarm_channel_name">Reminders</string>
</resources>
