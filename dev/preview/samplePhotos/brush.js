/** The few strokes that the scenes are made of. A fill is a colour, or a list of colours from top to bottom. */
export function createBrush(context) {
  function paint(fill, top, bottom, trace) {
    const colours = [fill].flat();
    const gradient = context.createLinearGradient(0, top, 0, bottom);
    colours.forEach((colour, index) => gradient.addColorStop(index / Math.max(colours.length - 1, 1), colour));
    context.fillStyle = gradient;
    context.beginPath();
    trace();
    context.fill();
  }

  return {
    box: (x, y, width, height, fill, radius = 0) =>
      paint(fill, y, y + height, () => context.roundRect(x, y, width, height, radius)),

    oval: (x, y, radiusX, radiusY, fill) =>
      paint(fill, y - radiusY, y + radiusY, () => context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI)),

    shape(path, colour) {
      context.fillStyle = colour;
      context.fill(new Path2D(path));
    },

    line(path, colour, width) {
      Object.assign(context, { strokeStyle: colour, lineWidth: width, lineCap: 'round' });
      context.stroke(new Path2D(path));
    },

    text(words, x, y, size, colour) {
      Object.assign(context, { font: `700 ${size}px sans-serif`, fillStyle: colour, textAlign: 'center' });
      context.fillText(words, x, y);
    },

    at(x, y, scale, draw) {
      context.save();
      context.translate(x, y);
      context.scale(scale, scale);
      draw();
      context.restore();
    },
  };
}
