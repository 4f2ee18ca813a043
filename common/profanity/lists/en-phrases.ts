import { anyOf } from '../notation';

import type { PhraseList } from './types';

const SCORN =
	anyOf(`stupid dumb ugly fat lazy useless worthless pathetic arrogant pompous selfish smug
	lying cheating filthy dirty nasty disgusting stinking smelly greedy miserable ignorant spineless
	heartless entitled condescending sanctimonious righteous hypocritical insufferable obnoxious
	judgmental judgemental narcissistic abusive ungrateful cheap crazy vile evil rude slimy creepy
	complete total utter absolute fucking fuckin effing freaking bloody damn goddamn sodding`);
const DEGREE = `${SCORN}|${anyOf('big little old real right proper massive huge giant colossal royal')}`;
const OWNER = anyOf('my your ur yo ya yer his her their our');
const IS = anyOf('is s are re r was were am be being been ur youre hes shes');
const THESE = anyOf('these those them you ya');
const CROWD = anyOf('bunch pack load pair couple full bag sick tired');
// What follows an insult that ends its clause.
const THEN = anyOf(`. and but who to about for when if because like with at anyway too again now
	sometimes today lately always all i he she you`);
const DOES =
	anyOf(`. is was has had can could will should needs deserves who next at from stole took
	left keeps thinks said told ruined fired lied cheated broke got gets just never owes called
	to i down`);

// Words with an innocent sense that is never said of a person.
const INSULT = anyOf(`ass dick prick pussy douche slag hoe knob tit retard tard mong nonce
	poof dyke coon chink kike jap dago spick sambo mongoloid minger homo`);
const INSULTS = anyOf(`dicks pricks douches slags hoes hos retards tards spastics mongs nonces poofs
	dykes coons chinks spicks mongoloids mingers homos queers abos squaws redskins krauts`);
// Those whose innocent sense is so rare in a prayer that any article before them is enough.
const PLAIN_INSULT = anyOf('dick dicks retard retards tards mong mongs minger');
const ARTICLE = anyOf(
	'a an the that this these those some any another every only all other of biggest',
);
const MEMBER = anyOf('dick dicks cock cocks');

export const EN_PHRASES: PhraseList = {
	insults: [
		// Name-calling
		`${SCORN} little|old|ass? [${INSULT}|${INSULTS}|asses|bugger|buggers|sod|sods|ho|bint]`,
		`you|ya|u ${DEGREE}? [${INSULT}|cock|bugger|sod] .|and|i|who|go`,
		`${IS} such|just|still|not|also|always? a|an ${DEGREE}? [${INSULT}|cock|ho] ${THEN}`,
		`such|what a|an ${DEGREE}? [${INSULT}|cock]`,
		`act{,s,ed,ing}|behav{e,es,ed,ing}|look{,s}|sound{,s} like a|an ${DEGREE}? [${INSULT}]`,
		`that|this|some ${DEGREE}? [${INSULT}] ${DOES}`,
		`my|that|this|her|his|your [${INSULT}] of a|an`,
		`my|that|this|her|his|your [${INSULT}] boss|ex|landlord|neighbo{r,ur}|husband|wife|sister|brother|manager|girlfriend|boyfriend`,
		`${THESE} ${DEGREE}? [${INSULTS}]`,
		`${CROWD} of these|those|the? ${DEGREE}? [${INSULTS}|knobs|cocks]`,
		`are|re|r all|just|such? ${DEGREE}? [${INSULTS}|asses|knobs] ${THEN}`,
		`hate|hates|kill|deport|ban|gas all? the? [${INSULTS}]`,
		`no more? [${INSULTS}] .|allowed|in|on|here|should|welcome`,

		`keep|get|throw|with|and all? the? [chinks|coons|dykes|homos|queers|retards] out|away|off`,
		`many|all the? [chinks|coons|dykes|homos|retards]`,
		`shut up . [${INSULT}]`,
		`shut up [${INSULT}]`,
		`so|fucking|totally|completely|absolutely|how|re|youre|ur|this|that|these|those|such|sound{,s} a? [retarded]`,
		`you|u|people|they|this|that|it|app|wall|thing|idea|rule|everyone|here|all is|s|are|r all|just? [retarded]`,
		`[retarded] ass|app|idea|idiot{,s}|moron{,s}|prayer{,s}|post{,s}|rule{,s}|wall|religion|boss|people|cowork{er,ers}|ex|landlord|christians|cult`,
		`[dick|douche] move{,s}|head{,s}|face|wad|bag{,s}|pic{,s}|sucker{,s}`,
		`[knob|nob] head{,s}|end|jockey`,
		`a|you|${SCORN} [bell] end{,s}`,
		`${ARTICLE} ${DEGREE}? [${PLAIN_INSULT}]`,
		`${IS} such|just|still|not|also|always? a|an ${DEGREE}? [ass|prick|pussy|douche|slag|nonce|poof]`,
		`biggest|worst|giant|colossal|massive|royal|proper [ass|prick{,s}|pussy|douche|slag|knob|hoe]`,
		`a|an|the|that|this|those|these ${DEGREE}? [${INSULT}|${INSULTS}] who|next|upstairs|downstairs`,
		`the|those|these [chinks|homos|slags|nonces|poofs|abos|spicks|krauts|queers|mongoloids]`,
		`the|those|these [pricks|asses|coons|dykes|hoes] at|keep|won|took|denied|can|should|running`,
		`call{,s,ed,ing} me|him|her|you a|an [${INSULT}]`,
		`sound{,s}|look{,s}|act{,s,ed,ing}|must|that be|s? [retarded]`,
		// The body
		`kiss{,es,ed,ing}|lick{,s,ed,ing}|kick{,s,ed,ing}|whoop{,ed,ing}|whup|bust{,ed,ing}|eat|bite|cover{,ing}|haul{,ed,ing} ${OWNER}|some? ${DEGREE}? [ass|asses|azz]`,
		`my|your|ur|yo|ya|yer own|sorry|white|black|big|broke|skinny? [ass|azz]`,
		`up|off|beat|get|got|drag|dump|fire|sue|save|wipe|throw|sit{,s,ting} on? his|her|their|our|your sorry? [ass|asses]`,
		`${OWNER} [ass|asses] off|kicked|handed|whooped|beat|out|fired`,
		`${OWNER} sorry|broke|drunk|cheating [ass|asses]`,
		`pain{,s}|kick|bite|bit|it me|him|you|her? in|up the [ass|asses]`,
		`head{,s}|talk{,s,ing} out of? his|her|their [ass|asses]`,
		`make{,s}|made|making an [ass] of|out`,
		`rat|horse s [ass]`,
		`piece of [ass|crap]`,
		`smart|jack|big|long|old|slow|boring|dumb|goofy|raggedy|trifling|petty|loud|crusty|candy|tight|broke|lame|punk|weak|sorry|fake|grown|half|wise|hard|bitch|weird|dead [ass|assed]`,
		`[ass] hole{,s}|hat|wipe|clown|kisser{,s}|kissing|licker{,s}|backwards|whooping`,
		`suck{,s,ed,ing}|lick{,s,ed,ing}|eat|blow|ride|stroke|grab|choke on? ${OWNER}|a|some? ${DEGREE}? [${MEMBER}|pussy|knob]`,
		`suck{,s,ing}|lick|kiss on? my|his|deez|these [balls|nuts]`,
		`my|your|ur|his big|tiny|small|little|hard|limp|own? [${MEMBER}]`,
		`big|tiny|small|hard|limp|huge [${MEMBER}]`,
		`[cock] sucker{,s}|sucking|tease|up`,
		`your|ur|wet|tight|some|get|want [pussy]`,
		`my|her [pussy] .|and|for|to`,

		`by the [pussy]`,
		`make|made me|you|her|him [cum]`,
		`wanna|gonna|to|i|ll [cum] .|on|in|inside|all`,
		`my|his|your|swallow|eat [cum]`,
		`[jerk{,s,ed,ing}|jacking|jacked] me|him|himself|yourself|you? off`,
		`go|to|and|i [jack] off .|to`,
		`a [blow|hand|rim] job`,
		`kick{,s,ed,ing} cancer s [ass]`,
		`his|her|their|our [ass] .|is|in|to|up|and|home|back|on|can|needs|should`,
		`my|his [balls] off`,
		`bust{,s,ing}|break{,s,ing} my [balls]`,
		// Oaths
		`[bugger|sod|eff|naff|fk|fuc] off|you|u|it|this|that|them|him`,
		`[bugger] all|me`,
		`.|so|just|and|well [f] off|you|u|this`,
		`[f] ing|ed|king|cking|ck`,
		`shut|what the [f] .|up|is|are|do`,
		`[screw] you|u|yourself|yourselves`,
		`god [damn]`,
		`. [damn] it .|all`,

		`. [damn] you|u`,
		`load|full|pile|bunch|sack of [crap]`,
		`go|pls and? [kill|hang|neck] yourself|urself|yourselves`,
		// Slurs made of innocent words
		`porch [monkey|monkeys]`,
		`jungle [bunny|bunnies]`,
		`camel [jockey|jockeys]`,
		`[towel|rag] head{,s}`,
		`[ching] chong`,
		`[slant|slanty|slitty] eye{,s,d}`,
		`white|trailer [trash]`,
		`[batty] boy{,s}|bwoy|man`,
		`carpet|rug|curry [muncher|munchers]`,
		`fudge [packer|packers]`,
		`[heil] hitler`,
		`sieg [heil]`,
		`get the [f] out|off|away`,
		`to [f] off`,
		`[f] d up`,
		`you|fucking|stupid [spastic] .`,
		`the|that|this|some|another|every [kike]`,
		`nothing but a|an ${DEGREE}? [${INSULT}|ho]`,
		`cares|asked|up|off|listen|lost|away|out|it|you|here|hey|yourself . [prick|retard|retards|douche|slag|pussy|dyke|chink] .`,
		`send the|that|this [chink|coon|jap|dago]`,
		`can|just|. [suck] it .`,
		`give{,s}|giving|gave [blow|hand] jobs`,
	],
	innocent: [
		// Scripture, in the older translations
		`great [whore]`,
		`play{,ed,ing,eth,edst} the [whore]`,
		`[whore] of babylon`,
		`[whore] is a deep ditch`,
		`[whore] sitteth`,
		`hire of a [whore]`,
		`ye [bastards] .? and not`,
		`a [bastard] shall`,
		`drink their own [piss]`,
		`dumb [ass] speaking`,
		`[ass] s colt`,
		`loose|saddle{,d} ${OWNER} [ass]`,
		`ox|oxen .? or|and|nor ${OWNER} [ass|asses]`,
		`upon|on ${OWNER} [ass] .|and`,
		`jawbone of an [ass]`,
		`the [ass] who|that spoke|saw|carried|bore`,
		`against the [pricks]`,
		`will|would|does|did|could|can|might|should god [damn]`,
		// Health, faith, animals and daily life
		`[shiite{,s}|woop{,s}|fagg|bonner{,s}|pollack{,s}]`,
		`[prick|pricks] of|in|on the|my|her|his|a? finger{,s}|needle{,s}|pin|heel|arm|skin|conscience|thumb|heart|guilt`,
		`just a little|tiny|small? [prick] .|but|and|for|to`,
		`[chink|chinks] of|in the|my|her|his|our|their? light|hope|sunlight|daylight|armo{r,ur}|wall{,s}|door|curtain{,s}|cloud{,s}`,
		`[pussy|pussies] cat{,s}|willow{,s}|wound|eye{,s}|discharge`,
		`pray{,ing}|hope|ask|grateful|thankful|so that [dick|kike]`,
		`thank|love|miss|bless you [dick]`,
		`soul|family|memory|death|loss|wife|widow|life|healing|care of [dick|kike]`,
		`needle|finger|heel|pin|skin [prick|pricks]`,
		`[retard|retards|retarded] the|its|his|her? growth|spread|progress{,ion}|healing|disease|tumo{r,ur}|cancer|fire`,
		`y a des|du|un? [retard|retards]`,
		`[homo] sapiens|erectus`,
		`[spastic] cerebral|diplegia|quadriplegia|paraplegia|hemiplegia|paralysis|colon|bladder|muscle{,s}|leg{,s}`,
		`[dyke|dykes] will|can|could|should|has|have|is|was|are? hold{,s,ing}|held|broke|break{,s,ing}|burst|breached|fail{,s,ed,ing}|leaking`,
		`[slag] heap{,s}`,
		`own|have|need|tool is a [hoe]`,

		`[cock] crow{,s,ed,ing}|crew`,
		`[cum] laude`,
		`blue|coal|marsh|willow|crested|tailed [tits]`,
		`packet{,s}|pack{,s}|carton{,s} of [fags]`,
		`off|quit|quitting|up|smok{e,es,ed,ing} the|a|his|her|my? [fag|fags]`,
		`[fag|fags] a day`,
		`[fag] end{,s}|break{,s}|packet{,s}`,
		`[faggot|faggots] and|of peas|gravy|mash|wood|sticks`,
		`car|truck|van s? [tranny]`,
		`[tranny] fluid|blew|rebuilt`,
		`[tranny] in|on my|our|the|his|her car|truck|van`,
		`[spic] and|n span`,
		`doo [wop]`,
		`[kaffir] lime{,s}`,
		`[ffs] surgery|consult|consultation`,
		`farm|ranch|deck|stage|kitchen|second|first [hand] job{,s}`,
		`a|the|that|this|loose|every [screw|sod]`,
		`white [trash] bag{,s}|can{,s}`,
		`. [fuk|troon|dildo|gook|kunt] is|has|was|needs`,
		`[jerk{,s,ed,ing}] me|him|you? off his|my|the|a|balance`,
		`[prick|pricks] and the? poke{,s}|scans|tests|needles|prods|blood|bruises`,
		`pokes|needles|tests|scans and the? [pricks]`,
		`[cock|cocks] and|or ${OWNER}|the? hen{,s}|chickens`,
		`this [hoe|dyke] is all`,
	],
};
