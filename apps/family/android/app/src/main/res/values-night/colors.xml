<resources>
  <color name="app_background">#0D1514</color>
  <color name="app_primary">#5FE0B7</color>
</resources>
