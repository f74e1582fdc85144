<resources>
  <color name="background">#0F1013</color>
  <color name="accent">#79B4FF</color>
</resources>
