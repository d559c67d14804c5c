import { kml } from '@tmcw/togeojson';
import { unzipSync } from 'fflate';
import { feature as fromTopology } from 'topojson-client';

const MOST_FILE_MB = 50;

/** Why a file, or a shape in it, cannot be used. `code` names its words, and `values` fill them. */
export class ShapesError extends Error {
  constructor(code, values = {}) {
    super(code);
    Object.assign(this, { code, values });
  }
}

function checkSize(bytes) {
  if (bytes > MOST_FILE_MB * 2 ** 20) throw new ShapesError('tooLarge', { limit: MOST_FILE_MB });
}

/** A KMZ file is a zip archive around one KML file. */
function kmlInside(archive) {
  let unpacked = 0;
  function filter({ name, originalSize }) {
    const isKml = /\.kml$/i.test(name);
    if (isKml) checkSize((unpacked += originalSize));
    return isKml;
  }
  const [bytes] = Object.values(unzipSync(archive, { filter }));
  if (!bytes) throw new ShapesError('unreadable');
  return bytes;
}

function fromKml(text) {
  const document = new DOMParser().parseFromString(text.replace(/(<\/?)kml:/g, '$1'), 'text/xml');
  const fault = document.querySelector('parsererror div') ?? document.querySelector('parsererror');
  if (fault) throw new Error(fault.textContent);
  // Google Earth allows spaces around the commas of a point, where the library would see several points.
  for (const list of document.querySelectorAll('coordinates')) {
    list.textContent = list.textContent
      .split(',')
      .map((part) => part.trim())
      .join();
  }
  return kml(document);
}

function fromJson(text) {
  const json = JSON.parse(text);
  return json?.type === 'Topology' ? Object.values(json.objects).map((layer) => fromTopology(json, layer)) : json;
}

function parse(bytes) {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const text = new TextDecoder().decode(isZip ? kmlInside(bytes) : bytes).trim();
  const parsed = text.startsWith('<') ? fromKml(text) : fromJson(text);
  if (text.includes('\ufffd')) throw new ShapesError('notUtf8');
  return parsed;
}

/** The entries of a GeoJSON, TopoJSON, KML or KMZ file as GeoJSON features. The contents decide which it is. */
export async function featuresIn(file) {
  checkSize(file.size);
  try {
    return [parse(new Uint8Array(await file.arrayBuffer()))]
      .flat()
      .flatMap((item) => item?.features ?? item)
      .map((item) => (item?.geometry ? item : { geometry: item }));
  } catch (error) {
    throw error instanceof ShapesError ? error : new ShapesError('unreadable', { detail: error.message });
  }
}
