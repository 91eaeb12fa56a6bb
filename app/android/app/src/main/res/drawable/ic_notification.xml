<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M11.3 2.3a1.2 1.2 0 0 1 1.4 0l7.9 5.8a0.6 0.6 0 0 1 -0.4 1.1H3.8a0.6 0.6 0 0 1 -0.4 -1.1zM4.5 10.6h15v1.3h1.9a1 1 0 0 1 0 2h-1.9v3.6a3.8 3.8 0 0 1 -3.8 3.8H8.3a3.8 3.8 0 0 1 -3.8 -3.8v-3.6H2.6a1 1 0 0 1 0 -2h1.9zM7.9 15.9l3 3l5.2 -5.2l-1.2 -1.2l-4 4l-1.8 -1.8z" />
    </group>
</vector>
