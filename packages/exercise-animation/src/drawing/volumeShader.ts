import type { Color } from './color';
import type { Volume } from './volume';

/**
 * SkSL that lights a flat path as a rounded volume. The normal is estimated from a chain of six
 * circles, and two half-planes fade the alpha so that joints have no seam.
 */
export const VOLUME_SHADER_SOURCE = `
uniform float4 color;
uniform float3 nodes[6];
uniform float3 fades[2];

const float3 LIGHT_DIRECTION = float3(0.48, 0.52, 0.71);
const float3 AMBIENT_LIGHT = float3(0.36, 0.34, 0.42);
const float3 RIM_LIGHT = float3(0.2, 0.23, 0.3);

float3 estimateNormal(float2 point) {
  float2 slopeSum = float2(0);
  float weightSum = 0;
  for (int i = 0; i < 5; i++) {
    float3 start = nodes[i];
    float3 delta = nodes[i + 1] - start;
    float lengthSquared = dot(delta.xy, delta.xy) + 0.01;
    float fraction = dot(point - start.xy, delta.xy) / lengthSquared;
    float3 nearest = start + delta * saturate(fraction);
    float2 offset = point - nearest.xy;
    float proximity = 60 / (dot(offset, offset) + nodes[2].z * 9);
    float weight = proximity * proximity * proximity * proximity;
    // Only the chain's ends are spherical; clamping at inner nodes produces visible bands.
    float2 radial = point - start.xy - delta.xy * clamp(fraction, -float(i), 5.0 - float(i));
    float2 taper = 0.8 * delta.xy * delta.z / (lengthSquared + delta.z * delta.z + 6);
    slopeSum += weight * (radial / nearest.z - taper);
    weightSum += weight;
  }
  float2 slope = slopeSum / weightSum;
  return normalize(float3(slope, sqrt(max(1.15 - dot(slope, slope), 0.08))));
}

half4 main(float2 point) {
  float3 normal = estimateNormal(point);
  float diffuse = smoothstep(-0.25, 1.05, dot(normal, LIGHT_DIRECTION));
  float rim = (1 - normal.z) * (1 - normal.z) * saturate(-0.9 * normal.x - 0.3 * normal.y);
  float3 light = mix(AMBIENT_LIGHT + 0.3 * color.rgb, float3(1), diffuse);
  float3 rgb = color.rgb * light + 0.06 * pow(diffuse, 9) + rim * RIM_LIGHT;
  float alpha = color.a
    * smoothstep(0, 1, dot(fades[0], float3(point, 1)))
    * smoothstep(0, 1, dot(fades[1], float3(point, 1)));
  return half4(saturate(rgb) * alpha, alpha);
}`;

/** Returns the uniforms of VOLUME_SHADER_SOURCE in their order of declaration. */
export function listVolumeUniforms(color: Color, { nodes, startFade, endFade }: Volume): number[] {
  const uniforms = [color.red, color.green, color.blue, color.alpha];
  for (const { x, y, radius } of nodes) uniforms.push(x, y, radius);
  for (const { slopeX, slopeY, offset } of [startFade, endFade])
    uniforms.push(slopeX, slopeY, offset);
  return uniforms;
}
