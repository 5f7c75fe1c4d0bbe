/** A `vdd_settings.xml` with one monitor and the given `[width, height]` resolutions. */
export function createSettings(sizes, globalRefreshRates = [60]) {
  const resolutions = sizes.map(
    ([width, height]) => `<resolution>
      <width>${width}</width>
      <height>${height}</height>
      <refresh_rate>60</refresh_rate>
    </resolution>`,
  );
  return `<vdd_settings>
    <!-- Example: <count>9</count> <width>1</width><height>2</height> </resolutions> -->
    <monitors><count>1</count></monitors>
    <global>${globalRefreshRates.map((rate) => `<g_refresh_rate>${rate}</g_refresh_rate>`).join('')}</global>
    <resolutions>${resolutions.join('')}</resolutions>
  </vdd_settings>`;
}
