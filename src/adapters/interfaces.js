/**
 * Everything that touches the device. An entry file passes one implementation to `<App>`.
 *
 * @typedef {object} Adapters
 * @property {AppState} appState
 * @property {{hideContent: () => Promise<void>}} appSwitcher Keeps the app's screens out of the system's snapshots. Never rejects.
 * @property {{CameraView: React.ComponentType<CameraViewProps>}} camera
 * @property {{CodeScannerView: React.ComponentType<CodeScannerViewProps>}} codeScanner
 * @property {Connectivity} connectivity
 * @property {CreatePushGateway} createPushGateway
 * @property {Cropper} cropper
 * @property {DatePicker} datePicker
 * @property {Device} device
 * @property {DeviceAuthentication} deviceAuthentication
 * @property {EncryptedFiles} encryptedFiles
 * @property {EncryptedStorage} encryptedStorage
 * @property {(request: Request) => Promise<Response>} fetch The body of a JPEG response is read with `arrayBuffer` only.
 * @property {Gallery} gallery
 * @property {{notifySuccess: () => void, notifyImpact: () => void}} haptics
 * @property {{createUuid: () => string}} ids
 * @property {AsyncStringStorage} keychain Secrets, which never leave this device.
 * @property {{getPosition: () => Promise<{lat: number, lng: number}>}} location Needs the `location` permission. Rejects without a fix.
 * @property {MapAdapter} map
 * @property {Notifier} notifier
 * @property {Permissions} permissions
 * @property {AsyncStringStorage} preferenceStorage Unencrypted, so it holds no health data.
 * @property {{printToPdf: (html: string) => Promise<Uint8Array>}} printer Lays `html` out on A4 pages.
 * @property {Resizer} resizer
 * @property {Sharing} sharing
 * @property {TemporaryFiles} temporaryFiles
 * @property {Uploads} uploads
 * @property {typeof WebSocket} WebSocket
 */

/** @typedef {() => void} Unsubscribe */

/** @typedef {{uri: string}} Image An unencrypted temporary file, which its receiver removes after use. */

/**
 * @typedef {object} AppState
 * @property {(listener: (state: 'active'|'inactive'|'background') => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} AsyncStringStorage
 * @property {(key: string) => Promise<string|null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} CameraViewProps
 * @property {React.Ref<{takePhoto: () => Promise<Image>}>} ref
 * @property {boolean} isActive
 * @property {boolean} isTorchOn Ignored by a camera without a torch.
 * @property {() => void} onUnavailable Called when there is no back camera or it fails to start.
 * @property {object} style
 */

/**
 * @typedef {object} CodeScannerViewProps
 * @property {boolean} isActive
 * @property {(payload: string) => void} onScan Called for every frame that shows a QR code.
 * @property {() => void} onUnavailable Called when there is no back camera or it fails to start.
 * @property {object} style
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe Reports the current value first.
 */

/**
 * @callback CreatePushGateway
 * @param {{onEvent: (listener: (event: object) => void) => Unsubscribe}} realtimeClient
 * @returns {PushGateway}
 */

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<void>} register No message is delivered before this call.
 * @property {(listener: (notification: object) => void) => Unsubscribe} onMessage
 */

/**
 * @typedef {object} Cropper
 * @property {(image: Image, labels: {title: string, confirmLabel: string, cancelLabel: string}) => Promise<Image|null>} cropImage
 *   Lets the user crop and rotate `image`. Resolves a new image, or null when cancelled.
 */

/**
 * @typedef {object} DatePicker
 * @property {React.ComponentType<DatePickerProps>} DatePicker
 * @property {boolean} isDialog True when mounting opens a system dialog; false when the picker draws inline.
 */

/**
 * Dates are `YYYY-MM-DD`.
 *
 * @typedef {object} DatePickerProps
 * @property {string|null} value
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {string} label
 * @property {(value: string) => void} onChange
 * @property {() => void} onDismiss Called when the dialog is cancelled.
 */

/**
 * @typedef {object} Device
 * @property {() => string} getName The model, such as "iPhone 15".
 * @property {() => string} getLanguage The preferred language's code, such as "fr".
 * @property {() => number} getUptimeMs The time since boot, sleep included, which no setting changes.
 */

/**
 * The phone's biometrics or passcode.
 *
 * @typedef {object} DeviceAuthentication
 * @property {() => Promise<boolean>} isAvailable False on a phone without a passcode, and when the check fails.
 * @property {(labels: {title: string, cancelLabel: string}) => Promise<boolean>} authenticateUser
 *   Resolves false when cancelled, and rejects on any other failure.
 */

/**
 * @typedef {object} EncryptedFiles
 * @property {() => Promise<string>} createKey
 * @property {(accountId: string, key: string) => AccountFiles} open
 * @property {(accountId: string) => Promise<void>} destroy
 */

/**
 * Names are flat and match `[A-Za-z0-9_.-]+`.
 *
 * @typedef {object} AccountFiles
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} write
 * @property {(name: string) => Promise<Uint8Array|null>} read
 * @property {(name: string) => Promise<void>} remove
 * @property {() => Promise<string[]>} getAllNames
 */

/**
 * @typedef {object} EncryptedStorage
 * @property {() => string} createKey
 * @property {(accountId: string, key: string) => AccountStorage} open
 * @property {(accountId: string) => void} destroy Erases a storage that has been opened.
 */

/**
 * @typedef {object} AccountStorage
 * @property {(name: string) => string|null} getString
 * @property {(name: string, value: string) => void} setString
 * @property {(name: string) => void} remove
 * @property {() => string[]} getAllNames
 */

/**
 * @typedef {object} Gallery
 * @property {(options: {limit: number}) => Promise<Image[]>} pickImages Resolves an empty array when cancelled.
 */

/**
 * @typedef {object} MapAdapter
 * @property {React.ComponentType<MapViewProps>|null} NativeMapView Null where the platform's map cannot run.
 * @property {string} tileDirectoryUri The bundled copy of `assets/tiles`.
 */

/** @typedef {{lat: number, lng: number, zoom: number}} MapCamera */

/**
 * @typedef {object} MapViewProps
 * @property {MapCamera} camera
 * @property {{width: number, height: number}} size
 * @property {{id: string, lat: number, lng: number, label: string, element: React.ReactElement, onPress: () => void}[]} markers
 * @property {(camera: MapCamera) => void} onCameraChange Called when a gesture ends.
 */

/**
 * @typedef {object} Notifier
 * @property {(notification: {id: string, title: string, body: string, channelName: string, data: Record<string, string>}) => Promise<void>} displayNotification
 * @property {(reminders: {timestamp: number, title: string, body: string, data: Record<string, string>}[], channelName: string) => Promise<void>} replaceReminders
 *   Makes `reminders` the only scheduled notifications.
 * @property {() => Promise<boolean>} canScheduleExactly False on Android until the user allows alarms, and when the check fails.
 * @property {() => Promise<void>} openAlarmSettings Shows a failure as a toast.
 * @property {() => Promise<void>} cancelAll Covers displayed and scheduled notifications.
 * @property {(listener: (data: Record<string, string>) => void) => Unsubscribe} onPress
 *   Also reports the press that launched the app.
 */

/** @typedef {'camera'|'location'|'notifications'} PermissionName */

/** @typedef {'granted'|'denied'|'blocked'} PermissionStatus Only the system settings can change `blocked`. */

/**
 * No method rejects: a failed `check` or `request` resolves `denied`, and `openSettings` shows a toast.
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} check Never resolves `blocked` on Android.
 * @property {(name: PermissionName) => Promise<PermissionStatus>} request
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} Resizer
 * @property {(image: Image, options: {maxSide: number, quality: number}) => Promise<Image>} resizeToJpeg
 *   Resolves a new image, never enlarged. `quality` is from 0 to 100.
 */

/**
 * @typedef {object} Sharing
 * @property {(file: {name: string, mimeType: string, content: string|Uint8Array}) => Promise<void>} shareFile
 *   Opens the share sheet on a temporary file, and then removes it as `ShareableFile` does.
 * @property {(file: {name: string, mimeType: string}) => ShareableFile} createFile
 *   Creates an empty temporary file, for content that is too large for memory.
 */

/**
 * @typedef {object} ShareableFile
 * @property {(content: string|Uint8Array) => void} appendContent
 * @property {() => Promise<void>} openShareSheet
 * @property {() => void} remove Deletes a shared file after ten minutes, since its receiver may read it late, and any other at once.
 */

/**
 * A removal never rejects: the next `removeAll` deletes what it left.
 *
 * @typedef {object} TemporaryFiles
 * @property {(uri: string) => Promise<Uint8Array>} readBytes
 * @property {(uri: string) => Promise<void>} remove
 * @property {() => Promise<void>} removeAll
 */

/**
 * @typedef {object} Uploads
 * @property {(formData: FormData, fieldName: string, bytes: Uint8Array) => void} appendJpeg
 */

export {};
