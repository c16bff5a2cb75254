<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:drawable="@drawable/seedling" android:width="216dp" android:height="216dp" android:gravity="center" />
</layer-list>
