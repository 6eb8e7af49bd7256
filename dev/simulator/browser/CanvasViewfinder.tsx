import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { LiveSimulator } from '../live/LiveSimulator';
import { shotPainter } from './paintShot';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  containerType: 'size',
};

/** As a phone previews a frame: a quarter turn clockwise, and large enough to cover the view. */
const UPRIGHT: CSSProperties = {
  position: 'absolute',
  left: '50%',
  top: '50%',
  width: '100cqh',
  height: '100cqw',
  objectFit: 'cover',
  transform: 'translate(-50%, -50%) rotate(90deg)',
};

export function CanvasViewfinder({ simulator }: { simulator: LiveSimulator }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvasRef.current) return;
    const paint = shotPainter(canvasRef.current);
    let request = 0;
    const stop = simulator.onFrame((_frame, shot) => {
      cancelAnimationFrame(request);
      request = requestAnimationFrame(() => paint(shot));
    });
    return () => {
      stop();
      cancelAnimationFrame(request);
    };
  }, [simulator]);

  return (
    <div style={FILL}>
      <canvas ref={canvasRef} style={UPRIGHT} />
    </div>
  );
}
