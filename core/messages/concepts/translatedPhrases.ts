import type {Phrase} from '../phraseMatcher';

const ACCOUNT =
  'cuenta|tarjeta|acceso|conta|cartao|acesso|compte|carte|acces|konto|kontos|karte|zugang|zugriff|conto|carta|account|rekening|betaalpas|creditcard|bankpas|kreditkarte|abonnement|suscripcion|assinatura|cpf|cnh|аккаунт|учетн*';
const PARCEL =
  'paquete|envio|encomenda|pacote|entrega|colis|livraison|paket|sendung|lieferung|zustellung|pacco|spedizione|consegna|pakket|zending|paczka|przesylka';

/**
 * The commonest phrasings in Spanish, Portuguese, French, German, Italian, Dutch, Polish, Russian,
 * Japanese and Chinese. The tokenizer strips diacritics, so Latin words are written without them.
 */
export const TRANSLATED_PHRASES = {
  credential_request: [
    `verifi*|confirm*|actuali*|atuali*|valid*|regulari*|desbloque*|reactiv*|reativ*|mettre_a_jour|mettez_a_jour|bestatig*|aktualisier*|uberpruf*|aggiorn*|conferm*|bevestig*|zweryfikuj|potwierdz|подтверд*|обнов* ~3 datos|identidad|cuenta|dados|cadastro|identidade|conta|informations|coordonnees|identite|compte|daten|identitat|konto|angaben|zahlungs*|dati|identita|gegevens|identiteit|dane|данные`,
    'daten|identitat|konto|angaben|gegevens|zahlungs* ~4 bestatigen|aktualisieren|verifizieren|bevestigen|bijwerken|verifieren',
    '本人確認|情報を更新|情報の更新|ご利用確認|アカウントを確認|验证您的|更新您的|驗證您的',
  ],
  account_locked: [
    `${ACCOUNT} ~6 bloquead*|suspendid*|suspens*|desactivad*|desativad*|cancelad*|bloque|bloquee|suspendu*|desactive*|restreint*|gesperrt|eingeschrankt|deaktiviert|abgelaufen|bloccat*|sospes*|geblokkeerd|verlopen|zablokowan*|заблокирован*`,
    `bloqueio|bloqueo|sperrung|blocage ~3 ${ACCOUNT}`,
    'pushtan|phototan|securego|tan_app ~8 ablauf*|lauft|abgelaufen|erneuer*|aktualisier*|aktivier*',
    '利用を制限|利用制限|一時停止|利用停止|ロックされ|账户已被|帐户已被|账号异常|停用',
  ],
  security_alert: [
    'actividad|atividade|activite|attivita|acceso|acesso|connexion|accesso ~1 inusual|sospechos*|suspeit*|incomum|inhabituelle|suspecte|insolit*|sospett*|anomal*',
    'ungewohnlich*|verdachtig*|verdachte|ongebruikelijke ~1 aktivit*|anmeld*|activiteit*',
    '不正利用|不正なアクセス|異常な|异常登录',
  ],
  payment_failed: [
    'pago|pagamento|paiement|prelevement|zahlung|betaling ~4 rechazad*|fallid*|recusad*|refuse*|echoue*|fehlgeschlagen|abgelehnt|rifiutat*|mislukt',
    '支払い方法に問題|決済に失敗|承認できません',
  ],
  mailbox_problem: [
    'buzon|correo|caixa|boite|messagerie|postfach|speicher*|casella|stockage|almacenamiento|armazenamento|opslag ~6 lleno|excedido|cheia|cheio|pleine|plein|sature*|epuise|voll|piena|vol',
    'contrasena|senha|mot_de_passe|passwort|kennwort|wachtwoord ~4 expir*|caduc*|lauft|verloopt',
    '邮箱 ~8 升级|已满|过期|备案|容量',
  ],
  delivery_problem: [
    `${PARCEL} ~8 retenid*|retid*|taxad*|aduan*|alfandeg*|pendiente|pendente|en_attente|douane*|pas_pu|zoll*|nicht_zugestellt|unzustellbar|ausstehend*|giacenza|sospeso|trattenut*|invoerrechten|wstrzyman*|doplat*`,
    'direccion|endereco|adresse|indirizzo|adres ~3 incomplet*|incorrect*|incorret*|unvollstandig|errato|onjuist',
    'お届けできません|持ち帰りました|再配達|住所が不明',
  ],
  fee_request: [
    'pagar|pague|payer|regler|zahlen|bezahlen|pagare|betaal ~4 tasa*|gastos|taxa*|frais|gebuhr*|zollgebuhr*|versandkosten|spese|verzendkosten',
  ],
  refund_offer: [
    'reembolso|devolucion|restituicao|remboursement|ruckerstattung|erstattung|steuererstattung|rimborso|teruggave ~6 pendiente|disponible|disponivel|pendente|attente|beantragen|erhalten|disponibile|ontvangen',
    'valores_a_receber|還付金',
  ],
  prize_offer: [
    'has_ganado|ha_ganado|voce_ganhou|avez_gagne|haben_gewonnen|hast_gewonnen|hai_vinto|hebt_gewonnen|heeft_gewonnen|вы_выиграли|当選|中奖',
    'sido|foi|ete|wurden|wurdest|stato|bent ~1 seleccionad*|selecionad*|selectionne*|ausgewahlt|selezionat*|geselecteerd',
    'pontos|puntos|milhas ~8 expir*|venc*|caduc*',
    'reclam*|resgat* ~3 premio|recompensa|pontos|cadeau|recompense|regalo',
  ],
  windfall_story: [
    'herencia|heranca|erbschaft|eredita|erfenis',
    'donacion|doacao|spende|donazione|donatie|don_de ~6 <fortune>|millones|milhoes|millionen|millions|milioni|miljoen',
  ],
  large_sum: ['millones|milhoes|millionen|milioni|miljoen ~2 dolares|euro|euros|dollar|dollari'],
  legal_threat: [
    'intimacao|mandado_de|processo_judicial|citacion_judicial|convocation_judiciaire|poursuites_judiciaires|pedopornographie|haftbefehl|vorladung|multa_pendiente|amende_impayee',
  ],
  compromise_claim: [
    'hackead*|hackeei|pirate|gehackt|hackerato ~4 dispositivo|appareil|gerat|ordinateur|computer',
    'masturb*',
  ],
  invoice_notice: [
    'factura|fatura|facture|rechnung|fattura|factuur|faktura|boleto|nota_fiscal|請求書|发票',
  ],
  click_request: [
    'clic|clique|cliquez|klicken|clicca|klik|kliknij|pulse|acesse ~3 aqui|ici|hier|qui|enlace|link|lien|tutaj|abaixo',
  ],
  urgency: [
    'urgente|inmediatamente|imediatamente|immediatement|dringend|umgehend|immediatamente|onmiddellijk|срочно|至急|緊急',
    'ultimo_aviso|dernier_rappel|dernier_avis|letzte_mahnung|letzte_erinnerung|laatste_herinnering',
    '<number> horas|heures|stunden|ore|uur|時間以内',
  ],
  generic_greeting: [
    'estimado|estimada|prezado|prezada|caro|cher|chere|geehrter|lieber|gentile|geachte|beste ~2 cliente|usuario|client|kunde|utente|klant',
  ],
  relative_address: [
    'hola|oi|ola|salut|coucou|hallo|ciao|hoi mama|papa|mae|pai|maman|mamma|mam|pap',
  ],
  new_number: [
    'nuevo_numero|novo_numero|numero_novo|nouveau_numero|neue_nummer|neue_handynummer|nuovo_numero|nieuwe_nummer',
  ],
  code_delivery: ['codigo|codice|kod|код|验证码|認証コード ~6 <number>'],
} as const satisfies Record<string, readonly Phrase[]>;
