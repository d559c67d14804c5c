import { Button, Group, Text } from '@mantine/core';
import { SECOND } from '@sekka/core/rules/time.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoVolumeMute, IoWarning } from 'react-icons/io5';
import { Link } from 'react-router';
import { Ago, Phone, UserText } from '../components/Values.jsx';
import classes from './shell.module.css';
import { useEmergencies } from './useEmergencies.js';

const RING_EVERY_MS = 6 * SECOND;
const NOTES_HZ = [880, 660, 880, 660];
const NOTE_SECONDS = 0.22;

/** Rings until the function that it gives is called. A browser stays silent until the page has been clicked once. */
function startRinging() {
  const audio = new AudioContext();
  function ring() {
    if (audio.state !== 'running') return void audio.resume().catch(() => {});
    const tone = new OscillatorNode(audio, { type: 'triangle' });
    NOTES_HZ.forEach((hz, at) => tone.frequency.setValueAtTime(hz, audio.currentTime + at * NOTE_SECONDS));
    tone.connect(audio.destination);
    tone.start();
    tone.stop(audio.currentTime + NOTES_HZ.length * NOTE_SECONDS);
  }
  audio.onstatechange = ring;
  const timer = setInterval(ring, RING_EVERY_MS);
  return () => {
    clearInterval(timer);
    audio.close();
  };
}

/** Stays on top of every page until each emergency has been marked as handled. */
export function EmergencyBar() {
  const { t } = useTranslation('alerts');
  const [newest, ...others] = useEmergencies();
  const [heardUpTo, setHeardUpTo] = useState('');
  const rings = Boolean(newest) && newest.createdAt > heardUpTo;
  useEffect(() => (rings ? startRinging() : undefined), [rings]);
  if (!newest) return null;

  const silence = () => setHeardUpTo(newest.createdAt);
  return (
    <Group role="alert" className={classes.emergency} gap="sm">
      <IoWarning size={32} />
      <Text component="div" size="sm" flex="1 1 200px">
        <Text fw={800}>
          {t(`kinds.${newest.kind}.title`)} {others.length > 0 && t('andOthers', { number: others.length })}
        </Text>
        <UserText>{newest.captainName}</UserText> · {newest.captainPhone && <Phone number={newest.captainPhone} />} ·{' '}
        <Ago at={newest.createdAt} />
      </Text>
      {rings && (
        <Button variant="default" leftSection={<IoVolumeMute size={18} />} onClick={silence}>
          {t('silence')}
        </Button>
      )}
      <Button component={Link} to={`/alerts?id=${newest.id}`} variant="default" onClick={silence}>
        {t('respond')}
      </Button>
    </Group>
  );
}
