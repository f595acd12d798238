set volume without output muted
return "The sound is on."
