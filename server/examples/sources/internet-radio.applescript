-- Any MP3 or AAC stream address works here.
set streamAddress to "https://stream.radioparadise.com/aac-128"

tell application "Music"
	open location streamAddress
	play
end tell

return "Playing " & streamAddress
