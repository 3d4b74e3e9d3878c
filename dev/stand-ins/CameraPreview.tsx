import { normalizeHeading } from '@lookabout/domain';
import { useEffect, useState, type ReactElement } from 'react';
import type { CameraPreviewProps } from '@/adapters/camera';
import { drawPanoramaSvg } from '../sample-town/panorama/draw-panorama';
import { useSimulator } from '../simulator/store';

const FIELD_OF_VIEW_DEG = 60;
/** Continues the sky and the paving beyond the panorama's upper and lower edges. */
const BACKDROP = 'linear-gradient(#1f74c0 50%, #c9b49a 50%)';

function createPanoramaUrl(): string {
  return `data:image/svg+xml,${encodeURIComponent(drawPanoramaSvg())}`;
}

function toCssLength(angleDeg: number): string {
  return `${(angleDeg * 100) / FIELD_OF_VIEW_DEG}vw`;
}

/** The view from the market square, turned with the simulated phone. */
export function CameraPreview({ onUnavailable }: CameraPreviewProps): ReactElement {
  const { hasCamera, headingDeg, pitchDeg, rollDeg } = useSimulator();
  const [panoramaUrl] = useState(createPanoramaUrl);
  useEffect(() => {
    if (!hasCamera) onUnavailable();
  }, [hasCamera, onUnavailable]);

  // The layer's centre is the middle of the panorama: south, on the horizon.
  const offset = `${toCssLength(180 - normalizeHeading(headingDeg))}, ${toCssLength(pitchDeg)}`;
  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'clip' }}>
      <div
        style={{
          position: 'absolute',
          inset: `${toCssLength(-120)} ${toCssLength(-240)}`,
          background: `url("${panoramaUrl}") center / ${toCssLength(360)} repeat-x, ${BACKDROP}`,
          transform: `rotate(${-rollDeg}deg) translate(${offset})`,
          willChange: 'transform',
        }}
      />
    </div>
  );
}
