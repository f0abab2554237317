<resources>
    <!-- gradients.day in src/theme/tokens.ts -->
    <color name="gradient_top">#17213f</color>
    <color name="gradient_middle">#10394f</color>
    <color name="gradient_bottom">#07525f</color>
</resources>
