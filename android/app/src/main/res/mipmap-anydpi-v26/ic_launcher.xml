<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/seedling" />
    <monochrome android:drawable="@drawable/seedling" />
</adaptive-icon>
