<resources>
  <color name="app_background">#F4F7F5</color>
  <color name="app_primary">#065646</color>
  <color name="icon_background">#F7CE6B</color>
</resources>
