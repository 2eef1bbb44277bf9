<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/notification_icon"
    android:inset="25%" />
