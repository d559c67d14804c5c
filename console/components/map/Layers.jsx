import { useContext, useMemo } from 'react';
import classes from './map.module.css';
import { MapContext } from './OutlineMap.jsx';

export function Outline({ shape, name, chosen = true, onClick }) {
  const { view, draw } = useContext(MapContext);
  return (
    <path
      d={useMemo(() => draw(shape), [draw, shape])}
      transform={String(view)}
      className={classes.outline}
      data-chosen={chosen || undefined}
      data-pressable={onClick && true}
      onClick={onClick}
    >
      {name && <title>{name}</title>}
    </path>
  );
}

export function Line({ through, dashed }) {
  const { pixelOf } = useContext(MapContext);
  return <polyline className={classes.line} data-dashed={dashed} points={through.map(pixelOf).join(' ')} />;
}

/** `color` is a token's name. `name` shows on hover, and always when it is `named`. */
export function Pin({ at, icon: Icon, color, name, named, square, pulse, size = 28, onClick }) {
  const { pixelOf } = useContext(MapContext);
  const half = size / 2;
  return (
    <g transform={`translate(${pixelOf(at)})`} fill={`var(--${color})`} cursor={onClick && 'pointer'} onClick={onClick}>
      <title>{name}</title>
      {pulse && <circle r={size} className={classes.halo} />}
      <rect
        x={-half}
        y={-half}
        width={size}
        height={size}
        rx={square ? 9 : half}
        stroke="var(--card)"
        strokeWidth={2}
      />
      {Icon && <Icon x={-8} y={-8} size={16} color={color === 'accent' ? 'var(--on-accent)' : 'var(--card)'} />}
      {named && (
        <text y={-half - 7} className={classes.caption}>
          {name}
        </text>
      )}
    </g>
  );
}
