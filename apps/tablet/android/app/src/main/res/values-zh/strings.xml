<resources>
  <string name="alarm_channel_name">提醒</string>
</resources>
