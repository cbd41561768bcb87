<resources>
  <string name="alarm_channel_name">Recordatorios</string>
</resources>
