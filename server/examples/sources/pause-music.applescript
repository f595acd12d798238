if application "Music" is not running then return "Music is not open."

tell application "Music" to pause
return "Music is paused."
