import { MARK_KINDS, MARK_SIZE, MARKS } from '../marks.js';

const PIXEL_RATIO = 2;
const LABELS_KEPT = 1000;
const PIN =
  'M14 37C14 37 2 23 2 14a12 12 0 0 1 24 0C26 23 14 37 14 37ZM10 14a4 4 0 0 0 8 0a4 4 0 0 0-8 0Z';
const LABEL_FONTS = { place: 'bold 13px sans-serif', detail: '12px sans-serif' };

const pen = document.createElement('canvas').getContext('2d', { willReadFrequently: true });

function picture(width, height, draw) {
  Object.assign(pen.canvas, { width: width * PIXEL_RATIO, height: height * PIXEL_RATIO });
  Object.assign(pen, { lineJoin: 'round', textAlign: 'center', textBaseline: 'middle' });
  pen.scale(PIXEL_RATIO, PIXEL_RATIO);
  draw();
  return pen.getImageData(0, 0, pen.canvas.width, pen.canvas.height);
}

function outlined(path, fillStyle, strokeStyle) {
  Object.assign(pen, { fillStyle, strokeStyle, lineWidth: 2 });
  pen.fill(new Path2D(path));
  pen.stroke(new Path2D(path));
}

/** A count, in a ring with the colour of each kind of point that it holds. */
function cluster(colors, kindBits, count) {
  const kinds = MARK_KINDS.filter((_, index) => kindBits & (1 << index));
  const radius = 13 + 2 * count.length;
  const turn = (2 * Math.PI) / kinds.length;
  const arc = (from, to) => {
    pen.beginPath();
    pen.arc(radius, radius, radius - 3, from, to);
  };
  return picture(2 * radius, 2 * radius, () => {
    arc(0, 2 * Math.PI);
    Object.assign(pen, { fillStyle: colors.card, lineWidth: 5 }).fill();
    kinds.forEach((kind, index) => {
      arc(index * turn, (index + 1) * turn);
      Object.assign(pen, { strokeStyle: colors[MARKS[kind].color] }).stroke();
    });
    Object.assign(pen, { fillStyle: colors.text, font: LABEL_FONTS.place });
    pen.fillText(count, radius, radius + 1);
  });
}

// The system's fonts cover every script and join its letters, which a set of glyph files would not.
function label(colors, rank, name) {
  pen.font = LABEL_FONTS[rank];
  const width = Math.min(Math.ceil(pen.measureText(name).width), 240);
  return picture(width + 4, 22, () => {
    Object.assign(pen, { font: LABEL_FONTS[rank], lineWidth: 3, strokeStyle: colors.land });
    pen.fillStyle = rank === 'place' ? colors.text : colors.muted;
    pen.strokeText(name, width / 2 + 2, 12, width);
    pen.fillText(name, width / 2 + 2, 12, width);
  });
}

const PAINTERS = {
  cluster,
  label,
  pin: (colors) => picture(28, 38, () => outlined(PIN, colors.danger, colors.card)),
  mark(colors, kind) {
    const { path, color } = MARKS[kind];
    const edge = color === 'accent' ? colors.onAccent : colors.card;
    return picture(MARK_SIZE, MARK_SIZE, () => outlined(path, colors[color], edge));
  },
};

/** Draws each image when a layer first asks for it. Its name is `painter:variant:text`. */
export function paintImages(map, colors) {
  map.on('styleimagemissing', ({ id }) => {
    const [painter, variant, ...text] = id.split(':');
    const image = PAINTERS[painter](colors, variant, text.join(':'));
    map.addImage(id, image, { pixelRatio: PIXEL_RATIO });
  });

  // Those still in view are asked for again.
  map.on('dragend', () => {
    const names = map.listImages();
    if (names.length > LABELS_KEPT) names.forEach((name) => map.removeImage(name));
  });
}
