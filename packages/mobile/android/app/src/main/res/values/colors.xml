<resources>
  <color name="background">#F2F3F7</color>
  <color name="brand">#0A62E0</color>
  <color name="accent">#0A5AD0</color>
</resources>
