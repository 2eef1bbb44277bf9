<resources>
    <string name="app_name" translatable="false">Porchlight</string>
    <!-- expo-sharing looks this resource up by name. -->
    <string name="share_into_scheme" translatable="false">porchlight</string>
</resources>
