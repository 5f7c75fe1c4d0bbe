import type { EndReason } from '@outboard/protocol';

import type { PlatformProblem } from '../platforms/platform';
import type { StorageProblem } from '../storage/formats';

export interface Guidance {
  title: string;
  advice: string;
  /** The label of the button that sends `openSettings`, where the system has such a page. */
  action?: string;
}

const endReasons: Record<EndReason, string> = {
  disconnected: 'The session was disconnected.',
  declined: 'The connection was declined. Connect again and accept on both devices.',
  timeout: 'Nobody confirmed within a minute. Connect again and accept on both devices.',
  busy: 'The tablet is in use by another session. Disconnect it on the tablet, then try again.',
  backgrounded: 'Outboard was closed on the tablet. Open it there, then connect again.',
  quit: 'Outboard was quit on this computer.',
  sleep: 'Sharing stopped when this computer went to sleep. Connect again to resume.',
  'not-trusted':
    'Outboard could not connect by itself, because the two devices do not trust each other. Connect again and compare the code.',
  'unsupported-version':
    'The tablet and this computer run different versions of Outboard. Update both, then try again.',
  'rate-limited': 'There were too many attempts in a short time. Wait a minute, then try again.',
  unreachable:
    'The tablet did not answer. Check that Outboard is open on it and that both devices are on the same network. Guest networks, VPNs and firewalls often block the connection.',
  'outside-subnet':
    'The tablet is not on this computer’s local network. Join both devices to the same network, then try again.',
  'handshake-timeout':
    'The device answered but did not finish connecting. Check the address and that Outboard is open on the tablet, then try again.',
  'no-common-codec':
    'No supported video format. Set the codec to Auto in the tablet’s Settings, then try again.',
  'negotiation-timeout': 'The two devices did not agree on a video format in time. Try again.',
  'invalid-answer':
    'The tablet refused the video format. Update Outboard on both devices, then try again.',
  'no-video':
    'No picture reached the tablet. Move closer to the router, or choose H.264 and TCP in the tablet’s Settings.',
  'rtp-blocked':
    'A firewall is blocking the video. Allow UDP for Outboard, or set the transport to Auto in the tablet’s Settings.',
  stalled: 'The picture stopped reaching the tablet. Check the Wi-Fi signal, then connect again.',
  'connection-lost':
    'The connection to the tablet was lost. Check that Outboard is open on it and that both devices are on the network, then connect again.',
  'protocol-error':
    'The connection was closed because it carried invalid data. Check the address and try again. If it repeats, update Outboard on both devices.',
  'decoder-failed':
    'The tablet could not play the video. Choose H.264 in its Settings, or half size on this computer.',
  'encoder-failed':
    'This computer could not encode the video. Try half size, or run “npm run desktop -- run-diagnostics” to find the cause.',
  'capture-failed':
    'This computer’s screen could not be captured. Unlock it and try again, or run “npm run desktop -- run-diagnostics” to find the cause.',
  'capture-denied':
    'Outboard is not allowed to record this computer’s screen. Allow it in the system’s settings, then try again.',
  'display-removed':
    'The shared display was unplugged or switched off. Connect again and choose another display.',
  'virtual-display-failed':
    'This computer could not add a display for Extend. Use Mirror, or run “npm run desktop -- run-diagnostics” to find the cause.',
  unknown: 'The tablet ended the session. Update Outboard on this computer to see why.',
};

const platformProblems = {
  'screen-recording-denied': {
    title: 'Screen sharing is off',
    advice:
      'In System Settings › Privacy & Security › Screen & System Audio Recording, turn on the app that runs Outboard, such as Terminal. Then quit that app and start Outboard again.',
    action: 'Open Settings',
  },
  'accessibility-denied': {
    title: 'Touch control is off',
    advice:
      'In System Settings › Privacy & Security › Accessibility, turn on the app that runs Outboard, such as Terminal, so that the tablet can move the pointer.',
    action: 'Open Settings',
  },
  'display-driver-missing': {
    title: 'Extend needs a display driver',
    advice:
      'Get the free Virtual Driver Control from github.com/VirtualDrivers/Virtual-Display-Driver, open it and choose “Download & install”. When it shows “Driver online”, choose Extend again. Mirror works without it.',
    action: 'Get the driver',
  },
  'display-driver-needs-setup': {
    title: 'The display driver needs setting up',
    advice:
      'The driver needs this tablet’s size, which takes an administrator’s approval once. Set it up from Outboard’s page, or under Displays in Virtual Driver Control. Then choose Extend again.',
    action: 'Set up the driver',
  },
  'virtual-display-unsupported': {
    title: 'Extend is not available',
    advice: 'This system cannot add a virtual display. Mirror still works.',
  },
  'no-space-for-virtual-display': {
    title: 'There is no room for another display',
    advice:
      'The graphics card has no free video output, or the desktop cannot grow enough. Disconnect another display or tablet, choose half size, or use Mirror.',
  },
  'wayland-unsupported': {
    title: 'Wayland is not supported',
    advice: 'Log out, choose an X11 or Xorg session on the login screen, and start Outboard again.',
  },
  'no-display-server': {
    title: 'No desktop found',
    advice: 'Start Outboard from a graphical session, or set DISPLAY to a running X server.',
  },
  'x11-library-missing': {
    title: 'X11 libraries are missing',
    advice:
      'Install libX11 1.7 or later, libXext, libXdamage, libXfixes, libXi, libXrandr and libXtst with your package manager, then start Outboard again.',
  },
} satisfies Record<PlatformProblem, Guidance>;

const storageProblems: Record<StorageProblem['problem'], string> = {
  unreadable:
    'This file cannot be read, so changes last only until Outboard quits. Check its permissions, then start Outboard again.',
  damaged:
    'This file is damaged and was left as it is, so changes last only until Outboard quits. Restore or delete it, then start Outboard again.',
  newer:
    'A newer version of Outboard wrote this file. It was left as it is, so changes last only until Outboard quits. Update Outboard.',
  'save-failed':
    'This file could not be saved, so changes last only until Outboard quits. Check the free space and the folder’s permissions.',
};

const commandErrors = {
  'invalid-address': 'Enter the address that the tablet shows, such as 192.168.1.20.',
  'host-not-found': 'No device has that name. Check the spelling, or enter the tablet’s address.',
  'tablet-not-found': 'That tablet is no longer nearby. Open Outboard on it, then try again.',
  'session-not-found': 'That session is already over.',
  'too-many-sessions': 'Too many tablets are connected. Disconnect one, then try again.',
  'invalid-command': 'Outboard did not understand the request. Reload this page.',
  'command-failed': 'That did not work. Try again.',
};

/** The sentences that both the terminal and the control page show. The page translates them. */
export const en = { endReasons, platformProblems, storageProblems, commandErrors };
