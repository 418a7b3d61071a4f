<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.375"
        android:scaleY="1.375"
        android:translateX="21"
        android:translateY="21">
        <path
            android:fillColor="#000000"
            android:pathData="M11.5,29 L8.5,14.5 L17.5,20.5 L24,9.5 L30.5,20.5 L39.5,14.5 L36.5,29 Z" />
        <path
            android:fillColor="#000000"
            android:pathData="M11.5,31 h5 v4 h-5 Z M21.5,31 h5 v4 h-5 Z M31.5,31 h5 v4 h-5 Z M16.5,35 h5 v4 h-5 Z M26.5,35 h5 v4 h-5 Z" />
    </group>
</vector>
