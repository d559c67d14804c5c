const KM_A_DEGREE = 111.2;

/** The same numbers from 0 to 1 for the same seed. */
export const randomFrom = (seed) => () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

export const movedBy = ({ lat, lng }, kmNorth, kmEast = 0) => ({
  lat: lat + kmNorth / KM_A_DEGREE,
  lng: lng + kmEast / (KM_A_DEGREE * Math.cos((lat * Math.PI) / 180)),
});

/**
 * A cheap phone's receiver, from a cold start. It is a function from the true position to the next fix, which is null in
 * a tunnel. `isSound` marks a fix that has only the usual drift of up to 100 m.
 */
export function noisyGps(random) {
  const between = (least, most) => least + random() * (most - least);
  function around(truth, km) {
    const bearing = between(0, 2 * Math.PI);
    return movedBy(truth, km * Math.cos(bearing), km * Math.sin(bearing));
  }

  const nothing = () => null;
  const nullIsland = () => ({ lat: 0, lng: 0 });
  const cellTower = (truth) => ({ ...around(truth, between(2, 37)), accuracy: between(1100, 17_000) });
  const confidentlyWrong = (truth) => ({ ...around(truth, between(6, 200)), accuracy: 20 });
  const sound = (truth) => ({
    ...around(truth, between(0, 0.1)),
    accuracy: between(5, 100),
    ageMs: between(0, 3000),
    isSound: true,
  });

  const coldStart = () => [nullIsland, cellTower, confidentlyWrong].filter(() => random() < 0.6);
  const tunnel = () => [...Array(Math.ceil(between(2, 12))).fill(nothing), ...coldStart()];

  let coming = coldStart();
  return (truth) => {
    if (!coming.length && random() < 0.015) coming = tunnel();
    if (!coming.length && random() < 0.04) coming = coldStart();
    return (coming.shift() ?? sound)(truth);
  };
}
