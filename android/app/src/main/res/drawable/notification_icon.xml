<!-- The silhouette of src/assets/logo.svg. The system uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M48,5L83,17v27c0,23 -14,39 -35,47C27,83 13,67 13,44V17z M46.2,19a1.8,1.8 0,0 1,3.6 0v7h2.7L65,38H31L43.5,26h2.7z M35,40.5h26L56.8,64H39.2z M48,45c3,4 4.5,6 4.5,8.5a4.5,4.5 0,0 1,-9 0c0,-2.5 1.5,-4.5 4.5,-8.5z M41,66.5h14a2,2 0,0 1,0 4h-14a2,2 0,0 1,0 -4z" />
</vector>
