<?xml version="1.0" encoding="utf-8"?>
<!--
  Merged into release builds only. Debug builds need these permissions for Metro and the developer
  overlay, so they cannot go in android.blockedPermissions, which applies to every build type.
-->
<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
