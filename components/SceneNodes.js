import { createContext, memo, useContext, useEffect, useId, useState } from 'react';
import { Defs, G, Image, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { uriOf } from '../services/files/files';
import { isGradient, splitAlpha } from '../utils/scene/paint';

/** A function that is called with each image node once its picture has loaded. */
export const ImageLoadContext = createContext(undefined);

function Gradient({ id, paint: { kind, from, to, center, radius, stops, matrix } }) {
  const common = { id, gradientUnits: 'userSpaceOnUse', gradientTransform: matrix };
  const children = stops.map(({ offset, color }, index) => {
    const { hex, alpha } = splitAlpha(color);
    return <Stop key={index} offset={offset} stopColor={hex} stopOpacity={alpha} />;
  });
  return kind === 'linear' ? (
    <LinearGradient {...common} x1={from[0]} y1={from[1]} x2={to[0]} y2={to[1]}>
      {children}
    </LinearGradient>
  ) : (
    <RadialGradient {...common} cx={center[0]} cy={center[1]} r={radius}>
      {children}
    </RadialGradient>
  );
}

function PathNode({ node: { d, fill, fillRule, stroke, opacity, matrix } }) {
  const gradientId = `paint${useId().replace(/\W/g, '')}`;
  return (
    <>
      {isGradient(fill) && (
        <Defs>
          <Gradient id={gradientId} paint={fill} />
        </Defs>
      )}
      <Path
        d={d}
        transform={matrix}
        opacity={opacity}
        fill={isGradient(fill) ? `url(#${gradientId})` : (fill ?? 'none')}
        fillRule={fillRule ?? 'nonzero'}
        stroke={stroke?.color}
        strokeWidth={stroke?.width}
        strokeLinecap={stroke?.cap}
        strokeLinejoin={stroke?.join}
      />
    </>
  );
}

function ImageNode({ node }) {
  const { source, x, y, width, height, opacity, matrix } = node;
  const onImageLoad = useContext(ImageLoadContext);
  const [uri, setUri] = useState();

  useEffect(() => {
    let isCurrent = true;
    const show = (found) => isCurrent && setUri(found);
    // A picture that is gone leaves a gap here; exporting the scene reports it.
    uriOf(source).then(show, () => show(undefined));
    return () => {
      isCurrent = false;
    };
  }, [source]);

  if (!uri) return null;
  return (
    <Image
      href={{ uri }}
      {...{ x, y, width, height, opacity }}
      transform={matrix}
      preserveAspectRatio="none"
      onLoad={onImageLoad && (() => onImageLoad(node))}
    />
  );
}

const SceneNode = memo(function SceneNode({ node }) {
  if (node.kind === 'path') return <PathNode node={node} />;
  if (node.kind === 'image') return <ImageNode node={node} />;
  return (
    <G transform={node.matrix} opacity={node.opacity}>
      <SceneNodes nodes={node.children} />
    </G>
  );
});

/** Draws nodes inside the caller's `<Svg>`. A node that is the same object is not drawn again. */
export default function SceneNodes({ nodes }) {
  return nodes.map((node, index) => <SceneNode key={index} node={node} />);
}
