import { create } from 'xmlbuilder2';

import type { Attributes, Layer, Style } from '../style/styleElements';
import { FACE_NAMES_BY_FONT_SET } from './mapAssets';

type XmlElement = ReturnType<typeof create>;

const SRS = 'epsg:3857';

function appendStyle(mapElement: XmlElement, name: string, style: Style): void {
  const styleElement = mapElement.ele('Style', {
    name,
    'filter-mode': 'first',
    ...style.attributes,
  });
  for (const { filter, symbolizers } of style.rules) {
    const ruleElement = styleElement.ele('Rule');
    ruleElement.ele('Filter').txt(filter);
    for (const { type, attributes } of symbolizers) {
      const symbolizerElement = ruleElement.ele(`${type}Symbolizer`, attributes);
      if (type === 'Text' || type === 'Shield') symbolizerElement.txt('[name]');
    }
  }
}

function appendLayer(mapElement: XmlElement, name: string, layer: Layer): void {
  const layerElement = mapElement.ele('Layer', { name, srs: SRS, ...layer.attributes });
  layer.styles.forEach((style, index) => {
    appendStyle(mapElement, `${name}-${index}`, style);
    layerElement.ele('StyleName').txt(`${name}-${index}`);
  });
  const datasourceElement = layerElement.ele('Datasource');
  for (const [parameterName, value] of Object.entries(layer.datasource)) {
    datasourceElement.ele('Parameter', { name: parameterName }).txt(String(value));
  }
}

/** The Mapnik stylesheet that draws `layers`, from the bottom. */
export function buildMapXml(layers: Layer[], attributes?: Attributes): string {
  const mapElement = create().ele('Map', {
    srs: SRS,
    // Half of the widest stroke.
    'buffer-size': 12,
    ...attributes,
  });
  for (const [name, faceNames] of Object.entries(FACE_NAMES_BY_FONT_SET)) {
    const fontSetElement = mapElement.ele('FontSet', { name });
    for (const faceName of faceNames) fontSetElement.ele('Font', { 'face-name': faceName });
  }
  layers.forEach((layer, index) => appendLayer(mapElement, `layer-${index}`, layer));
  return mapElement.end();
}
