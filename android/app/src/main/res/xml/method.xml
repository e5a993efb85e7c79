<?xml version="1.0" encoding="utf-8"?>
<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="com.replydeck.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">
    <!-- One subtype serves every layout: the language is a setting of the app. -->
    <subtype
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/app_name" />
</input-method>
