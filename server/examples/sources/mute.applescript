set volume with output muted
return "The sound is off."
