<!-- src/assets/logo.svg, scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.625" android:scaleY="0.625" android:translateX="24" android:translateY="25.5">
        <path android:pathData="M48,5L83,17v27c0,23 -14,39 -35,47C27,83 13,67 13,44V17z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#0F4AA6"
                    android:endX="96"
                    android:endY="73"
                    android:startColor="#2F86F6"
                    android:startX="13"
                    android:startY="5"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <path
            android:fillAlpha="0.13"
            android:fillColor="#FFFFFF"
            android:pathData="M26,49a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
        <path
            android:pathData="M48,19v8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33,37l11,-10h8l11,10z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:fillColor="#FBBC04"
            android:pathData="M36,41h24l-4,22H40z"
            android:strokeColor="#FBBC04"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path android:fillColor="#FFFFFF" android:pathData="M48,45c3,4 4.5,6 4.5,8.5a4.5,4.5 0,0 1,-9 0c0,-2.5 1.5,-4.5 4.5,-8.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M41,66.5h14a2,2 0,0 1,0 4h-14a2,2 0,0 1,0 -4z" />
    </group>
</vector>
