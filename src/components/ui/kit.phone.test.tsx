import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { chooseLanguage } from '@/i18n/language';

import { Avatar } from './Avatar';
import { Button } from './Button';
import { Calendar } from './Calendar';
import { LeaveSheet } from './LeaveSheet';
import { Screen } from './Screen';
import { StepperField } from './StepperField';
import { TextField } from './TextField';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => chooseLanguage('en'));

test('a busy button ignores presses', async () => {
  const save = jest.fn();
  render(<Button label="Save" onPress={() => save()} />);
  await press('Save');
  screen.rerender(<Button label="Save" busy onPress={() => save()} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(save).toHaveBeenCalledTimes(1);
});

test.each([
  ['Käthi Müller', 'KM'],
  ['Anne-Marie de la Favre', 'AF'],
  ['  élodie ', 'É'],
  ['🧀 «Hof» Sonnhalde', 'HS'],
])('the avatar of "%s" reads %s', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeTruthy();
});

test.each([
  ['', 'Increase', ['1']],
  ['1’200', 'Decrease', ['1199']],
  ['12000', 'Decrease', ['9999']],
  ['0', 'Decrease', []],
  ['twelve', 'Increase', []],
])('a stepper at "%s" answers %s with %j', async (value, button, changes) => {
  const change = jest.fn();
  render(<StepperField label="Stock" min={0} max={9999} value={value} onChangeText={change} />);
  await press(`${button} Stock`);
  expect(change.mock.calls.flat()).toEqual(changes);
});

test('a field’s error is read out when it appears', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  render(<TextField label="Name" error="Too short" />);
  expect(await screen.findByLabelText('Name')).toHaveProp('accessibilityHint', 'Too short');
  expect(announce).toHaveBeenCalledWith('Too short', { queue: true });
});

test('the calendar turns the year, refuses earlier days and follows the language', async () => {
  const select = jest.fn();
  render(<Calendar today="2027-12-31" minDay="2027-12-31" onSelect={select} />);
  await press('Thursday 30 December 2027');
  await press('Friday 31 December 2027, Today');
  await press('Next month');
  act(() => chooseLanguage('de'));
  await press('Samstag, 1. Januar 2028');
  expect(select.mock.calls.flat()).toEqual(['2027-12-31', '2028-01-01']);
});

describe('an editor', () => {
  function Editor() {
    const [name, setName] = useState('');
    const guard = useLeaveGuard(name !== '');
    const save = () => {
      guard.release();
      router.back();
    };
    return (
      <Screen title="Editor" back="/" footer={<Button label="Save" onPress={save} />}>
        <TextField label="Name" value={name} onChangeText={setName} />
        <LeaveSheet guard={guard} />
      </Screen>
    );
  }

  const routes = { _layout: () => <Stack />, index: () => null, edit: Editor };

  function openAndType() {
    renderRouter(routes);
    act(() => router.push('/edit'));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Alp cheese');
  }

  test('opened by a link goes back to its fallback', async () => {
    renderRouter(routes, { initialUrl: '/edit' });
    await press('Back');
    expect(screen).toHavePathname('/');
  });

  test('with changes asks first, and Android’s back button only closes the question', async () => {
    openAndType();
    await press('Back');
    await screen.findByRole('button', { name: 'Keep editing' });
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByRole('button', { name: 'Keep editing' })).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alp cheese');

    await press('Back');
    await press('Discard changes');
    expect(screen).toHavePathname('/');
  });

  test('leaves without a question after saving', async () => {
    openAndType();
    await press('Save');
    expect(screen).toHavePathname('/');
  });
});
