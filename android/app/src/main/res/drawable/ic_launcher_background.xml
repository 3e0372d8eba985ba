<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#3B1585"
        android:startColor="#6D29D9" />
</shape>
