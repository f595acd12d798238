-- Control-Command-Q is the shortcut for Lock Screen in the Apple menu.
tell application "System Events" to keystroke "q" using {control down, command down}
return "The screen is locked."
