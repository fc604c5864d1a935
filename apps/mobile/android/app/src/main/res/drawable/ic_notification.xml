<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.36"
        android:scaleY="0.36"
        android:translateX="-5.28"
        android:translateY="-7.44">
        <path
            android:fillColor="#ffffff"
            android:pathData="M24,56a24,24 0 0 1 48,0H52L50.85,49.1a5,5 0 1 0 -5.7,0L44,56z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M20.5,61h55a2.5,2.5 0 0 1 0,5h-55a2.5,2.5 0 0 1 0,-5z" />
        <path
            android:fillAlpha="0.5"
            android:fillColor="#ffffff"
            android:pathData="M34.5,71h27a2.5,2.5 0 0 1 0,5h-27a2.5,2.5 0 0 1 0,-5z" />
    </group>
</vector>
