<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group
    android:pivotX="50"
    android:pivotY="50"
    android:scaleX="0.6"
    android:scaleY="0.6">
    <path
      android:pathData="M25,22V44A32,32 0 0 0 57,76H79M55,22V39A7,7 0 0 0 62,46H79"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="8" />
    <path
      android:pathData="M40,20.5L40,30.2M40,41.65A18,18 0 0 0 41.9,51.05M49.84,59.04A18,18 0 0 0 59.23,61M70.68,61L80.38,61"
      android:strokeAlpha="0.65"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="5" />
  </group>
</vector>
