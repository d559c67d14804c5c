/** Each scene fills 1280 x 960. `tint(saturation, lightness)` gives a colour of the photo's own hue. */

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

function paperBag(brush, { number, tint }) {
  times(6, (ring) => brush.oval(30, 0, 250 + ring * 12, 26 + ring * 5, '#0000000f'));
  brush.line('M-70 -410 C-70 -560 70 -560 70 -410', '#8a6238', 13);
  brush.shape('M180 0 L250 -34 L238 -432 L180 -410 Z', '#9c7040');
  brush.box(-180, -410, 360, 410, ['#dcb078', '#c4935a'], 5);
  brush.box(-180, -410, 360, 44, ['#c99a60', '#b8884f']);
  brush.line('M-178 -70 L178 -76 M-120 -360 L-138 -90', '#00000014', 3);
  brush.oval(-62, -205, 78, 78, tint(60, 38));
  brush.line('M-98 -205 L-72 -178 L-26 -232', '#fff', 14);
  brush.box(44, -392, 116, 224, ['#fff', '#ecebe6']);
  brush.text(`#${number}`, 102, -342, 32, '#222');
  times(6, (row) => brush.box(58, -318 + row * 22, 88 - ((row * 17) % 40), 6, '#8b8b8b'));
  brush.line('M88 -382 H116', '#777', 4);
}

function person(brush, { tint }) {
  brush.box(-330, 250, 660, 520, [tint(45, 38), tint(45, 24)], [200, 200, 0, 0]);
  brush.box(-68, 120, 136, 190, ['#96603c', '#b67c53'], 64);
  [-158, 158].forEach((x) => brush.oval(x, 10, 26, 42, '#b67c53'));
  brush.oval(0, 0, 160, 204, ['#d29c72', '#b87e55']);
  brush.shape('M-164 -20 C-200 -290 200 -290 164 -20 C140 -110 90 -128 0 -128 C-90 -128 -140 -110 -164 -20', '#221914');
  for (const x of [-62, 62]) {
    brush.oval(x, -8, 27, 15, '#f7f1ea');
    brush.oval(x, -8, 13, 14, '#2d1c12');
    brush.line(`M${x - 32} -46 Q${x} -62 ${x + 32} -46`, '#221914', 11);
  }
  brush.line('M-22 62 Q0 78 22 62', '#96603c', 7);
  brush.line('M-50 114 Q0 146 50 114', '#7d4030', 10);
}

function counter(brush, photo) {
  brush.box(0, 0, 1280, 640, [photo.tint(22, 80), photo.tint(20, 66)]);
  times(3, (shelf) => {
    const y = 170 + shelf * 180;
    times(16, (slot) => {
      const mix = slot * 37 + shelf * 53 + photo.number * 29;
      const height = 78 + (mix % 55);
      brush.box(14 + slot * 80, y - height, 62, height, `hsl(${(mix * 7) % 360} 38% 56%)`, 8);
      brush.box(22 + slot * 80, y - height * 0.62, 46, 26, '#ffffffaa', 3);
    });
    brush.box(0, y, 1280, 34, ['#7a5a3e', '#5d422c', '#00000000']);
  });
  brush.box(0, 620, 1280, 340, ['#cfcac2', '#f1eee8']);
  times(7, (vein) => brush.line(`M${vein * 230 - 140} 960 q120 -190 260 -338`, '#0000000d', 4));
  brush.at(560 + ((photo.number * 67) % 140), 850, 1.12, () => paperBag(brush, photo));
}

function doorstep(brush, photo) {
  brush.box(0, 0, 1280, 690, ['#e9dfcc', '#cfc2aa']);
  brush.box(0, 640, 1280, 50, '#8d8172');
  brush.box(300, 0, 680, 690, '#3d2a1d');
  brush.box(332, 0, 616, 684, [photo.tint(34, 36), photo.tint(34, 24)]);
  times(4, (panel) => brush.box(390 + (panel % 2) * 270, panel < 2 ? -40 : 330, 230, 300, '#00000026', 8));
  brush.box(892, 250, 24, 120, ['#e7c877', '#a9842f'], 10);
  brush.box(822, 282, 92, 18, ['#f1d78c', '#a9842f'], 9);
  brush.box(1040, 110, 130, 84, ['#e7c877', '#b9953f'], 12);
  brush.text(String(1 + ((photo.number * 7) % 24)), 1105, 171, 54, '#3d2a1d');
  brush.box(0, 690, 1280, 270, ['#a59d90', '#cbc4b8']);
  times(9, (joint) => brush.line(`M${joint * 160} 690 L${joint * 240 - 320} 960`, '#00000020', 3));
  brush.line('M0 770 H1280 M0 880 H1280', '#00000020', 3);
  brush.shape('M370 712 H910 L990 900 H290 Z', '#5c4634');
  brush.at(540 + ((photo.number * 67) % 160), 850, 0.92, () => paperBag(brush, photo));
}

function portrait(brush, photo) {
  brush.box(0, 0, 1280, 960, ['#e8ebee', '#c3c9d0']);
  brush.at(640, 410, 1.15, () => person(brush, photo));
}

function document(brush, photo) {
  brush.box(0, 0, 1280, 960, ['#7b5636', '#5c3e25']);
  times(24, (grain) => brush.line(`M0 ${grain * 42} q640 ${(grain * 13) % 50} 1280 0`, '#0000001a', 3));
  brush.box(152, 188, 1000, 620, '#00000050', 40);
  brush.box(140, 170, 1000, 620, ['#f7f3e8', photo.tint(35, 86)], 36);
  brush.box(140, 170, 1000, 116, photo.tint(42, 34), [36, 36, 0, 0]);
  brush.text('SPECIMEN  ·  نموذج', 640, 246, 50, '#fff');
  brush.box(196, 330, 250, 330, '#d5dbe1', 12);
  brush.at(321, 428, 0.3, () => person(brush, photo));
  times(5, (row) => brush.box(520 + ((row * 90) % 240), 344 + row * 64, 560 - ((row * 90) % 240), 24, '#4b4b52', 12));
  brush.text(String(photo.number).padStart(14, '0'), 760, 736, 52, '#26262b');
}

export const SCENES = { counter, doorstep, portrait, document };
