<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group
        android:translateX="-6"
        android:translateY="-6">
        <path
            android:pathData="M10,21v6M17,13v22M24,18v12M31,24h7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
