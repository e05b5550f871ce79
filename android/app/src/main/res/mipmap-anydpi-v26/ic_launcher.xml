<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/icon_background" />
  <foreground>
    <inset android:drawable="@drawable/logo" android:inset="25%" />
  </foreground>
  <monochrome>
    <inset android:drawable="@drawable/ic_notification" android:inset="25%" />
  </monochrome>
</adaptive-icon>
