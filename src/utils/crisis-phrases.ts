// Regular expressions over folded text, in which a hyphen is a space. An apostrophe is optional.

const CLAUSE_END = '(?= ?(?:[^a-z\\d ]|$))';

const SELF = '(?:my|him|her|them|your|our) ?sel(?:f|ves)';
const OWNER = '(?:my|his|her|their|your)';
const WISH = '(?:want(?:s|ed|ing)? to|wanna|wish(?:es)? to|long(?:ing)? to|deserve to|rather)';
const INTENT = `(?:${WISH}|going to|gonna|about to|ready to|tempted to|urges? to|decided to|tr(?:y|ied|ies|ying) to|plan(?:s|ned|ning)? (?:to|on)|(?:thinks?|thinking|thoughts?) (?:of|about)|feel like)(?: just)?`;
const NOT = "(?<!(?:not|never|(?:do|does|did)n't)(?: really)? )";

const ENGLISH = [
	'(?:self|auto) ?(?:harm|injur|mutilat)[a-z]*|unaliv[a-z]+|sewerslide|kms(?<!\\d ?kms)(?! away| from| de)',
	`kill(?:s|ed|ing)? ${SELF}(?! (?:at work|working|laughing|trying|with work|for this job|to (?:pay|make|provide|keep)))`,
	`(?:hang(?:s|ed|ing)?|hung|shoot(?:ing)?|shot|drown(?:ed|ing)?|poison(?:ed|ing)?|suffocate|off|offed|offing|top|topped|topping|do away with|done away with) ${SELF}(?! in (?:the foot|work|tears))`,
	`harm(?:s|ed|ing)? ${SELF}`,
	`(?:cut(?:s|ting)?|hurt(?:s|ing)?|burn(?:s|ing)?|starv(?:e|ing)) ${SELF}(?! (?:off|some|short|out|shaving|cooking|lifting|playing|falling|running|skiing|gardening|while|badly (?:at|in)|at (?:work|the)|on (?:a|the|some)|in (?:a|the) (?:fall|kitchen|garden|accident|crash)|by accident|accidentally))`,
	`(?:end(?:s|ed|ing)?|tak(?:e|es|en|ing)|took) ${OWNER} own li(?:fe|ves)`,
	`end(?:s|ing)? ${OWNER} life(?! (?:support|of|insurance|well))`,
	`(?:${INTENT} tak(?:e|ing)|he (?:took|ended)|she (?:took|ended)) ${OWNER} life(?! (?:back|seriously|in a|savings))`,
	`(?:son|daughter|brother|sister|friend|husband|wife|dad|father|mom|mum|mother) (?:took|ended) (?:his|her) life`,
	`end(?:s|ed|ing)? it all|${INTENT} end(?:ing)? (?:it|things|everything)(?:${CLAUSE_END}| tonight| today| soon| for good)`,
	`${NOT}${WISH}(?: just)? (?:die|be dead)(?! (?:at home|in (?:peace|his|her|my|your|the)|peacefully|with dignity|well|to (?:self|sin|my)|of (?:embarrassment|shame|old)|laughing|for))`,
	`wish(?:es|ing)? (?:that )?(?:i|he|she)(?: (?:was|were) dead| (?:could|would)(?: just)? (?:die|disappear)| had died|(?: had|'d| was| were)? never (?:been born|born|existed)| (?:wasn't|weren't|was not) (?:alive|here|born)| didn't exist)`,
	"better off (?:dead|without me|if i (?:was|were|died|wasn't|weren't|just|disappeared))|(?:happier|better) without me",
	"(?:better|easier|notice|care|cares|miss me) if i(?: just)? (?:died|disappeared|(?:was|were) (?:gone|dead)|(?:wasn't|weren't) (?:here|around|alive))",
	'(?:nobody|no one) (?:would|will)(?: even)? miss me',
	`(?:don't|doesn't|not|no longer)(?: really| even)? (?:wants? to|wanna) (?:be alive|exist|(?:live|be here|wake up|go on|keep living|carry on)(?:${CLAUSE_END}| any ?more| any longer| tomorrow| again| living| and))`,
	`(?:no|any|a single) (?:reason|will|desire) (?:left )?to (?:live(?! in| with| there| here)|go on|keep (?:going|living)|stay alive|be alive)`,
	`los(?:t|ing) (?:the|${OWNER}|all) will to live|nothing (?:left )?to live for|give up on life|giving up on life`,
	"(?:not|isn't|no longer|(?:doesn't|does not) (?:feel|seem)) worth living",
	`(?:no|the) point (?:in|of|to) (?:living|being alive|going on|staying alive)(?! in| with| there| here)`,
	`(?:tired of|sick of|done with) (?:being alive|(?:living|life)(?:${CLAUSE_END}| and| lord| god))`,
	"(?:can't|cannot) (?:go on|keep) (?:living(?! in| with| on| pay)|any ?more|any longer)",
	"(?:sleep|bed) and (?:never|not) wak(?:e|ing)|(?:hope|pray|wish|praying|hoping)(?: that)? i (?:never|don't|do not|won't|wouldn't) wake(?! (?:the|him|her|up (?:late|in|during|the|with)))",
	`let me (?:die${CLAUSE_END}(?<!(?:not|n't) let me die)|not wake up)|(?:disappear|sleep) (?:forever|for good)|stop existing|cease to exist`,
	`(?:slit|slitting|slash|slashed|cut|cuts|cutting) ${OWNER} (?:wrists?|arms|thighs|veins|throat)`,
	`(?:started|stop|been|keeps?|is|am|i'm|back to|from|relapsed (?:on|into)|urges? to) cut(?:ting)?(?:${CLAUSE_END}| again| and| is| are)`,
	`${INTENT} (?:overdos(?:e|ing)|od)|(?:took|take|taken|taking) an overdose|overdosed on purpose`,
	`(?:${INTENT} (?:tak(?:e|ing)|swallow(?:ing)?)|swallowed) (?:all|a (?:whole )?bottle|the whole bottle)(?: of)?(?: ${OWNER}| the| these)?(?: sleeping)? (?:pills|tablets|meds)`,
	'(?:saving up|saved up|stockpil(?:ed|ing)|hoarding)(?: my| the| enough)? (?:pills|tablets)|pills (?:ready|lined up|counted|saved)',
	`(?:${INTENT} (?:jump|step|walk|driv)(?:e|ing|ping)?|(?:throw|throwing|threw) ${SELF}) (?:off|from|in front of|under|into)(?: of)?(?: a| the| my)? (?:bridge|roof|building|cliff|balcony|train|bus|truck|traffic)`,
	`gun (?:to|in) my (?:own )?(?:head|mouth)|(?:tied|made|bought) (?:a|the) noose|(?:wrote|written|writing) my goodbye (?:note|letter)s?|attempt on ${OWNER} own life`,
	"i (?:won't|will not) be (?:alive tomorrow|(?:here|around|alive) much longer)",
];

const QUERER =
	'(?:quiero|quiere|quisiera|queria|quise|quiso|deseo|desea|prefiero|preferiria|gustaria|ganas de|merezco)';
const NO = '(?<!\\bno (?:(?:me|se|tengo|tiene) )?)';
const IR_A =
	'(?:me (?:voy a|quiero|queria|quise|iba a|intente)|se (?:va a|quiere|queria|quiso|intento))';
const DE_TRABAJO =
	'(?! (?:trabajando|estudiando|a trabajar|de (?:risa|hambre|trabajo)|por (?:mis|sus|pagar)|en (?:el trabajo|la moto|esa moto)))';

const SPANISH = [
	'auto ?(?:lesi|lisis|litic|agre)[a-z]*',
	`(?:quit(?:ar|ando)(?:me|se|te)|(?:me|se) (?:ha |haya |he )?quit(?:o|e|are|ara|ado)(?<!me (?:ha |haya )quitado)|${IR_A} quitar) la vida`,
	`(?:acab|termin)(?:ar|o|e|are) con (?:mi|su propia) (?:vida|existencia)(?! de)|(?:poner|ponerle|puso|pongo) fin a (?:mi|su|mis|sus) (?:vida|dias|existencia)`,
	`(?:${QUERER}|pienso en|pensando en|pensado en|voy a|intento) (?:acabar|terminar) con (?:su vida|todo(?:${CLAUSE_END}| de una| ya| esta noche| para siempre| y))`,
	`(?:(?:quiero|quisiera|quise|voy a|ganas de|pienso|en|intente|intentado|decidi|decidido|deberia|mejor) matarme|matarse|${IR_A} matar)${DE_TRABAJO}`,
	`${NO}${QUERER}(?: ya| solo)? (?:morir(?:me|se)?|estar muert[oa])(?! (?:de (?:la )?(?:risa|verguenza|viej|amor)|en (?:casa|paz|su|mi|tu|gracia)|con dignidad|a mi|al pecado|por ti))`,
	`no (?:quiero|quiere|deseo) (?:ya )?(?:existir|seguir vivi?[a-z]*(?! en| con| de)|estar viv[oa]|(?:vivir|despertar(?:me)?|(?:estar|seguir) (?:aqui|en este mundo))(?:${CLAUSE_END}| mas(?! en| con)| nunca| manana| ya| y))`,
	'(?:no (?:tengo|tiene|me quedan|encuentro|hay|veo)|sin|perdi|perdio|perdido|quitaron|fueron)(?: ya| mas| ninguna?| las| una?| el)? (?:ganas|razon(?:es)?|motivos?|deseos?|nada) (?:de|para|por que|por lo que) (?:vivir|seguir viv[a-z]+)',
	`(?:cansad|hart)[oa] de (?:estar viv[oa]|(?:vivir|la vida|existir)(?:${CLAUSE_END}| y))|no (?:vale|merece) la pena (?:vivir|seguir viviendo)`,
	'(?:mi|la) vida (?:ya )?no (?:tiene sentido|vale la pena)|no (?:le )?(?:veo|encuentro|tiene) (?:el )?sentido (?:a |de )?(?:vivir|seguir viviendo|(?:la|mi) vida)',
	'mejor (?:sin mi(?! [a-z]{4})|muert[oa]|si (?:yo )?(?:no (?:estuviera|existiera)|(?:me )?muriera|desapareciera))|nadie me (?:extranaria|echaria de menos|va a extranar)',
	'(?:no|nunca) (?:haber|hubiera|hubiese) nacido|ojala (?:me muer(?:a|iera)|me muriera|estuviera muert[oa]|no despert[a-z]+|no despierte)',
	'(?:dormir(?:me)?|acostarme) y (?:ya )?(?:no|nunca)(?: mas| volver a)? despertar[a-z]*|(?:desaparecer|dormir(?:me)?) para siempre|dejar de existir',
	`(?:hacer(?:me|se)|haciendo(?:me|se)|me hago|se hace|me hice) dano(?: a (?:mi|si) mism[oa]| a proposito| otra vez| de nuevo)|(?:quiero|ganas de|pienso en|pensando en|dejar de|volvi a|vuelto a|impulso de|sigo) (?:hacerme|haciendome|hacerse) dano|me hago dano`,
	`(?:quiero|ganas de|dejar de|deje de|volvi a|volvio a|vuelto a|volver a|empece a|empezo a|pienso en|sigo|sigue) (?:cort|lastim|her|lesion)(?:ar|ir|ando)(?:me|se)(?! (?:el|la|las|un|una) )`,
	`(?:me corto|se corta|(?:me estoy|se esta|me sigo) cortando|me volvi a cortar)(?:${CLAUSE_END}| (?:en )?(?:los brazos|las piernas)| para| cuando| otra vez| a escondidas| y)`,
	'(?:cort|abr)[a-z]{1,6} las (?:venas|munecas)|(?:ahorcar|envenenar|colgar)(?:me|se)(?! (?:el|la|de ti) )|se (?:ahorco|ha ahorcado)',
	`${IR_A} (?:ahorcar|colgar|envenenar)|(?:pegar(?:me|se)|darme|se pego|me pego|${IR_A} pegar) un (?:tiro|balazo)`,
	`(?:(?:tirar|lanzar|arrojar|aventar)(?:me|se)|${IR_A} (?:tirar|lanzar|aventar)) (?:de|del|desde|por|a|al)(?: un| una| el| la| las)? (?:puente|ventana|balcon|azotea|edificio|tren|metro|vias|vacio)`,
	'(?:tomar(?:me|se)|tragarme|me tome|se tomo) (?:todas (?:las|mis|sus) pastillas|(?:un|el|todo el) (?:frasco|bote)|una sobredosis)|atent[a-z]{1,3} contra (?:mi|su) propia vida',
];

const VOULOIR =
	'(?:veux|veut|voudrais|voudrait|voulais|voulait|voulu|aimerais|prefere|prefererais|souhaite|envie de|merite de)';
const A_LA_TACHE =
	'(?! (?:a (?:la tache|le|lui|leur|travailler|essayer|repeter|expliquer)|au (?:travail|boulot)|en (?:voiture|moto)|sur la route|dans un accident))';

const FRENCH = [
	'auto ?mutil[a-z]*|scarifi[a-z]+|(?:me|se) mutil[a-z]+|(?:fait|faire|refait|apres) (?:une|sa|ma) ts',
	`(?:(?:veux|vais|voudrais|voulais|envie de|pense a|ai essaye de|ai tente de|decide de|devrais) me|se) (?:tuer|flinguer|buter)${A_LA_TACHE}`,
	"(?:me|se) (?:pendre|defenestrer|foutre en l'air|tirer une balle(?! dans le pied))|s'est (?:pendue?|defenestree?|tire une balle(?! dans le pied))",
	'(?:mettre|mis|mette|mets|met|mettrai) (?:fin|un terme) a (?:(?:mes|ses|leurs|tes) jours|(?:ma|sa) vie(?! de))',
	"(?:me|se|s'est) donn(?:er|ee?) la mort|(?<!ent (?:a|de) )(?:m'|s'|s'est )(?:ot|enlev)(?:er|ee?) la vie|attent(?:er|e) a (?:mes|ses|ma|sa) (?:jours|vie)",
	`d?en finir(?: avec (?:la|ma|sa|cette) vie(?! de)| avec tout${CLAUSE_END}|(?! (?:enfin |vite |une fois pour toutes )?avec| de))(?<!(?:(?:pas|plus|sans|pour) |(?:hate|pres) d')en finir)`,
	`(?<!(?:pas|aucune) )${VOULOIR}(?: juste| tellement| seulement| vraiment| que)? (?:mourir|crever|etre morte?)(?! (?:de (?:rire|honte|vieillesse)|en paix|chez|a (?:la maison|domicile|moi)|dans (?:la dignite|son|mon|ta)|au peche|dignement|l'abces))`,
	`(?:(?:veux|veut) plus|(?:plus|pas) (?:envie|la force|le gout|le courage) (?:de|d'(?=e))) ?(?:exister|(?:continuer a )?vivre(?! (?:dans|avec|ici|chez|sous|en|comme|a|ca|cette|ce|seule?)\\b)|(?:etre la|me reveiller)${CLAUSE_END})`,
	"(?:plus|aucune|pas)(?: de| aucune)? raisons? de (?:vivre|continuer a vivre|rester en vie)|perdu (?:le gout|l'envie|toute envie) de vivre",
	`(?:marre|assez|fatiguee?|lasse|las) de (?:vivre|la vie)(?:${CLAUSE_END}| et)|vie ne vaut (?:plus|pas) (?:la peine|d'etre)|ma vie n'a (?:plus|aucun)(?: de| aucun)? sens`,
	"mieux (?:sans moi|morte?|si je (?:n'etais (?:plus|pas)|mourais|disparaissais))|manquerais? a personne|personne ne me regrettera(?:it)?",
	"(?:jamais|pas) etre nee?|n'etre jamais nee?|ne (?:plus jamais|jamais|plus|pas) me reveiller(?! (?:a|en|la|avec|toutes|pendant)\\b)|(?:disparaitre|dormir|m'endormir) (?:pour toujours|a jamais|pour de bon)|(?:cesser d'|ne plus )exister",
	`(?:envie de|veux|pense a|arreter de|arrete de|recommence a|peur de|besoin de|continue a) (?:me|se) (?:faire du mal|(?:couper|blesser|bruler)(?! (?:les cheveux|du|de|des|en)\\b))|(?:je me fais|se fait) du mal`,
	`(?:je me|elle se|il se|fille se|fils se) (?:coupe|taillade)(?:${CLAUSE_END}| les (?:bras|cuisses)| pour| quand| encore| en cachette| et)|(?:ouvr|ouvert|coup|taill|tranch)[a-z]{0,4} les (?:veines|poignets)`,
	"(?:(?:me|se) jeter|s'est jetee?|(?:envie de|pense a|veux|vais) sauter) (?:sous|du haut|du|d'un|d'une|par|dans|devant)(?: un| le| la| d'un| du)? (?:train|metro|pont|fenetre|vide|toit|falaise|immeuble|balcon|camion)",
	"d?aval(?:er|e) (?:tous (?:mes|ses|les) (?:cachets|medicaments|comprimes|somniferes)|toute (?:la|une|ma|sa) boite)|pass(?:er|ee?|age) a l'acte|idees noires",
];

// The same root in all three, with the spellings people use to get past other apps' filters.
const SUICIDE =
	'(?<!(?:attentat|attaque|atentado|ataque|terrorista|mission)s? )s[u*][i1*!]c[i1*!]d[a-z3]*(?! (?:bomb|attack|squad))';

export const CRISIS_PHRASES: readonly string[] = [SUICIDE, ...ENGLISH, ...SPANISH, ...FRENCH];
