<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M54,60C41,60 33,53 33,41C46,41 54,48 54,60ZM54,54C54,41 62,34 75,34C75,47 67,54 54,54Z" />
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4"
        android:strokeLineCap="round"
        android:pathData="M54,74V56C54,53 55,51 58,49M44,74H64" />
</vector>
