tell application "System Events" to tell appearance preferences
	set dark mode to not dark mode
	set isDark to dark mode
end tell

if isDark then return "Dark mode is on."
return "Dark mode is off."
