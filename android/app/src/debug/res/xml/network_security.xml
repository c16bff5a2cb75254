<!-- A debug build reaches Metro and the sandbox over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
